import { formatTaxNumber } from "@/lib/input/identifiers";

it.each([
  ["4181508154", "HH", "41/815/08154"],
  ["18181508155", "BY", "181/815/08155"],
  ["13381508159", "NW", "133/8150/8159"],
  ["5133081508159", "NW", "5133081508159"],
])("formats taxNumber=%s in federalState=%s as %s", (taxNumber, federalState, expected) => {
  expect(formatTaxNumber(taxNumber, federalState)).toBe(expected);
});
