/** What identifies a trial within its event. No two active trials share a slot. */
export interface TrialSlot<Discipline = string, Level = number, SizeCategory = string> {
  date: string;
  discipline: Discipline;
  level: Level;
  sizeCategory: SizeCategory;
}

interface SlotSelection<Discipline, Level, SizeCategory> {
  dates: string[];
  disciplines: Discipline[];
  levels: Level[];
  sizeCategories: SizeCategory[];
}

export function getSlotKey({ date, discipline, level, sizeCategory }: TrialSlot): string {
  return [date, discipline, level, sizeCategory].join('/');
}

/** Returns each combination of `selection` once, in the order of its lists, except those in `existingSlots`. */
export function getNewSlots<Discipline extends string, Level extends number, SizeCategory extends string>(
  selection: SlotSelection<Discipline, Level, SizeCategory>,
  existingSlots: TrialSlot[],
): TrialSlot<Discipline, Level, SizeCategory>[] {
  const existingKeys = new Set(existingSlots.map(getSlotKey));
  const slots: TrialSlot<Discipline, Level, SizeCategory>[] = [];
  for (const date of new Set(selection.dates)) {
    for (const discipline of new Set(selection.disciplines)) {
      for (const level of new Set(selection.levels)) {
        for (const sizeCategory of new Set(selection.sizeCategories)) {
          slots.push({ date, discipline, level, sizeCategory });
        }
      }
    }
  }
  return slots.filter((slot) => !existingKeys.has(getSlotKey(slot)));
}
