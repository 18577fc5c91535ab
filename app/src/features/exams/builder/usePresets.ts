import { type Preset, PRESETS } from '@online-classes/contract';
import { mapValues } from 'es-toolkit';
import { useStrings } from '../../../core/i18n/catalogue';
import { importStrings } from './importStrings';

export const withTitles = (preset: Preset, titles: Partial<Record<string, string>>): Preset => ({
  ...preset,
  sections: preset.sections.map((section) => ({
    ...section,
    title: titles[section.title] ?? section.title,
    englishTitle: section.title,
  })),
});

/** The patterns, with their sections titled in the teacher's language. */
export function usePresets() {
  const { sectionTitles } = useStrings(importStrings);
  return mapValues(PRESETS, (preset) => withTitles(preset, sectionTitles));
}
