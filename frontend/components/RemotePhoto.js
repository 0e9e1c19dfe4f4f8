import { Image } from "expo-image";
import { useMemo } from "react";

import { useAdapters } from "../context/AdaptersContext";
import { getPhotoSource } from "../queries/photos";

/** The photo at the API's `path`. Other props go to expo-image; a private one sets `cachePolicy`. */
export const RemotePhoto = ({ path, label = "Photo", ...props }) => {
	const source = useMemo(() => getPhotoSource(path), [path]);
	return <Image source={source} recyclingKey={path} alt={label} {...props} />;
};

/** A photo on the phone, from usePhotoPicker. */
export const LocalPhoto = ({ photo, label = "Photo", ...props }) => {
	const { photos } = useAdapters();
	return <Image source={{ uri: photos.getUri(photo) }} alt={label} {...props} />;
};
