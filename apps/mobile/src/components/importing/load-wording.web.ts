/** The report's texts in six languages stay out of the browser's first download. */
export const loadWording = () => import("@allergy-diary/locales/report");
