type Wording = string | { zero?: string; one: string; other: string };

/** English and German side by side, so that neither can lack a text. German says du to candidates, Sie to recruiters. */
export type Phrases = Record<string, readonly [en: Wording, de: Wording]>;
