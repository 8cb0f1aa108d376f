import type { components } from "@/lib/generated/dataTypes";

export type Condition = components["schemas"]["Condition"];
export type Field = components["schemas"]["Field"];
export type Page = components["schemas"]["Page"];
export type Collection = components["schemas"]["Collection"];
export type SectionId = components["schemas"]["Section"]["id"];

export type AnswerValue = string | number | boolean | string[];

/** A page for one item, or the list page of a collection. */
export interface Step {
  key: string;
  sectionId: SectionId;
  entry: Page | Collection;
  /** The position in the catalog of the entry, or of its parent. */
  entryIndex: number;
  /** The collection that a repeated page belongs to. */
  parent: Collection | null;
  itemId: string | null;
  /** All items of the step's collection, including required ones that are not stored yet. */
  itemIds: string[];
  visibleFields: Field[];
}
