import { createI18n } from "@/lib/i18n";

// Hermes has no Intl.PluralRules.
beforeAll(() => void Reflect.deleteProperty(Intl, "PluralRules"));

it.each([
  [0, "0 unread messages"],
  [1, "1 unread message"],
  [2, "2 unread messages"],
])("selects the plural form for count=%i without Intl.PluralRules", (count, expectedText) => {
  expect(createI18n("en").t("messages.unreadCount", { count })).toBe(expectedText);
});
