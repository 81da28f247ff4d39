import PolyfilledPluralRules from 'intl-pluralrules/plural-rules';

/**
 * The polyfill applies its rules to a formatted number, and misreads "1,003" in Arabic and
 * Romanian. It passes `options` on to that number format.
 */
class PluralRules extends PolyfilledPluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    const ungroupedOptions = { ...options, useGrouping: false };
    super(locales, ungroupedOptions);
  }
}

/** Hermes has no `Intl.PluralRules`, without which i18next knows only `one` and `other`. */
export function installPluralRules(): void {
  if (!('PluralRules' in Intl)) Object.assign(Intl, { PluralRules });
}
