import de from "../de/policy.json";
import en from "../en/policy.json";
import es from "../es/policy.json";
import fr from "../fr/policy.json";
import pt from "../pt/policy.json";
import ru from "../ru/policy.json";

/** The privacy policy, which must stay true to docs/privacy.md. Each line of a body is a paragraph. */
export const policyTexts = { en, es, pt, fr, de, ru };
