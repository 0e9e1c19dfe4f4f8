// Stands in for expo-file-system. Like the library, it throws for an entry that does not exist.
export const storedUris = new Set();

export const Paths = {
	cache: { uri: "file:///cache/" },
	document: { uri: "file:///documents/" },
};

const requireExistence = (entry) => {
	if (!entry.exists) {
		throw new Error(`${entry.uri} does not exist`);
	}
};

export class File {
	constructor(parent, name) {
		this.uri = name ? parent.uri + name : parent;
		this.name = this.uri.split("/").at(-1);
	}

	get exists() {
		return storedUris.has(this.uri);
	}

	delete() {
		requireExistence(this);
		storedUris.delete(this.uri);
	}

	async move(destination) {
		this.delete();
		storedUris.add(destination.uri);
	}
}

export class Directory {
	constructor(parent, name) {
		this.uri = `${parent.uri}${name}/`;
	}

	get exists() {
		return [...storedUris].some((uri) => uri.startsWith(this.uri));
	}

	create() {}

	list() {
		requireExistence(this);
		return [...storedUris]
			.filter((uri) => uri.startsWith(this.uri))
			.map((uri) => new File(uri));
	}
}
