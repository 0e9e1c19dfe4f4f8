import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { usePalette } from "../../context/PaletteContext";
import { DUSK_COLORS } from "../../theme/palettes";

const TruckFromBehind = () => (
	<G transform="translate(203 258)">
		<Rect x={3} y={44} width={9} height={12} rx={2} fill={DUSK_COLORS.road} />
		<Rect x={26} y={44} width={9} height={12} rx={2} fill={DUSK_COLORS.road} />
		<Rect width={38} height={46} rx={2} fill={DUSK_COLORS.trailer} />
		<Path d="M19 2V42M0 42H38" stroke={DUSK_COLORS.farRidge} strokeWidth={1} />
		<Circle cx={5} cy={47} r={2.4} fill={DUSK_COLORS.tailLight} />
		<Circle cx={33} cy={47} r={2.4} fill={DUSK_COLORS.tailLight} />
	</G>
);

/** Fills its parent, anchored at the bottom, where it fades into the screen's background. */
export const DuskHighway = () => {
	const { screenBackground } = usePalette();
	return (
		<Svg
			width="100%"
			height="100%"
			viewBox="0 0 390 380"
			preserveAspectRatio="xMidYMax slice"
			aria-hidden
		>
			<Defs>
				<LinearGradient id="sky" x1={0} y1={0} x2={0} y2={1}>
					<Stop offset={0} stopColor={DUSK_COLORS.skyTop} />
					<Stop offset={0.5} stopColor={DUSK_COLORS.skyMiddle} />
					<Stop offset={1} stopColor={DUSK_COLORS.skyBottom} />
				</LinearGradient>
				<LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
					<Stop offset={0} stopColor={screenBackground} stopOpacity={0} />
					<Stop offset={1} stopColor={screenBackground} />
				</LinearGradient>
			</Defs>
			<Rect width={390} height={280} fill="url(#sky)" />
			<Circle cx={272} cy={200} r={38} fill={DUSK_COLORS.sun} />
			<Path
				d="M120 280L206 214L250 240L322 196L390 226V280Z"
				fill={DUSK_COLORS.farRidge}
			/>
			<Path
				d="M0 204L52 166L78 180L104 150L200 252L290 262L390 240V280H0Z"
				fill={DUSK_COLORS.nearRidge}
			/>
			<Rect y={278} width={390} height={102} fill={DUSK_COLORS.plain} />
			<Path d="M184 278H210L360 380H30Z" fill={DUSK_COLORS.road} />
			<Path
				d="M196 284V296M195 308V328M194 342V372"
				stroke={DUSK_COLORS.roadMarking}
				strokeWidth={4}
			/>
			<TruckFromBehind />
			<Rect y={312} width={390} height={69} fill="url(#fade)" />
		</Svg>
	);
};
