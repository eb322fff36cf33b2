/** A browser downloads the code when it is first needed. */
export const loadDocuments = () => import("./documents");
