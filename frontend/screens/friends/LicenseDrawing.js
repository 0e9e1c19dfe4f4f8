import Svg, { Circle, Path, Rect } from "react-native-svg";

import { usePalette } from "../../context/PaletteContext";

const FRAME_CORNERS =
	"M62 40V26a10 10 0 0 1 10-10h14M234 16h14a10 10 0 0 1 10 10v14M258 120v14a10 10 0 0 1-10 10h-14M86 144H72a10 10 0 0 1-10-10v-14";

/** A license inside a camera's frame. */
export const LicenseDrawing = () => {
	const { brand, handle, panelBackground, tones } = usePalette();
	return (
		<Svg width="100%" height={160} viewBox="0 0 320 160" aria-hidden>
			<Rect x={78} y={30} width={164} height={100} rx={12} fill={panelBackground} />
			<Path d="M78 52V42a12 12 0 0 1 12-12h140a12 12 0 0 1 12 12v10Z" fill={brand} />
			<Rect x={90} y={63} width={46} height={55} rx={7} fill={tones.info.background} />
			<Circle cx={113} cy={83} r={10} fill={brand} />
			<Path d="M96 118a17 19 0 0 1 34 0Z" fill={brand} />
			<Path
				d="M152 71h74M152 90h54M152 109h64"
				stroke={handle}
				strokeWidth={8}
				strokeLinecap="round"
			/>
			<Path
				d={FRAME_CORNERS}
				fill="none"
				stroke={brand}
				strokeWidth={4}
				strokeLinecap="round"
			/>
		</Svg>
	);
};
