import Svg, { Path, Rect } from "react-native-svg";

import { usePalette } from "../context/PaletteContext";
import BRAND_MARK from "../theme/brandMark.json";

export const BrandMark = ({ size = 52 }) => {
	const palette = usePalette();
	return (
		<Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
			<Rect width={100} height={100} rx={28} fill={palette.brand} />
			<Path d={BRAND_MARK.path} fill={palette.onFill} fillRule="evenodd" />
		</Svg>
	);
};
