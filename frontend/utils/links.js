export const isWebUrl = (url) => /^https?:\/\/[^\s/]/i.test(url);

/** The site that a web link leads to, without "www.". */
export const getHostName = (url) =>
	url
		.split(/[/?#]/)[2]
		.replace(/^www\./i, "")
		.replace(/:\d+$/, "");
