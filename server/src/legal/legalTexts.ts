import en from "./en.json" with { type: "json" };
import ru from "./ru.json" with { type: "json" };
import uzCyrillic from "./uz-Cyrl.generated.json" with { type: "json" };
import uz from "./uz.json" with { type: "json" };

/** The rules and the privacy text. The app bundles the same three sources. */
export const LEGAL_TEXTS = { uz, "uz-Cyrl": uzCyrillic, ru, en };
