// Replaces an asset that Metro generates. Metro exports an asset as a numeric id.
export default 1;
