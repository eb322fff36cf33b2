export { nanoid as newId } from "nanoid";
