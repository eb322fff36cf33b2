import * as documents from "./documents";

/** A phone has the code in its bundle already, and Metro's inline requires leave it unevaluated until this is called. */
export const loadDocuments = async () => documents;
