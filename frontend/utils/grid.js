// The fixed grid of about one mile that hides exact positions. The server's utils/grid.py matches.
const ROWS_PER_DEGREE = 64;
const COLUMNS_PER_DEGREE = 50;

/** Returns the center of the cell that contains the position. */
export const snapToGrid = ({ lat, lng }) => ({
	lat: (Math.floor(lat * ROWS_PER_DEGREE) + 0.5) / ROWS_PER_DEGREE,
	lng: (Math.floor(lng * COLUMNS_PER_DEGREE) + 0.5) / COLUMNS_PER_DEGREE,
});
