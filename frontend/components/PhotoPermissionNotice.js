import { Notice } from "./Notice";
import { useAdapters } from "../context/AdaptersContext";

/** Explains usePhotoPicker's `deniedSources`, and leads to the phone's settings. */
export const PhotoPermissionNotice = ({ deniedSources }) => {
	const { systemSettings } = useAdapters();
	const accessName = deniedSources.at(-1) === "camera" ? "Camera" : "Photo";
	return (
		deniedSources.length > 0 && (
			<Notice
				tone="warning"
				icon="images"
				message={`${accessName} access is off for Haulpost.`}
				action={{ label: "Open settings", onPress: systemSettings.open }}
			/>
		)
	);
};
