import { LANGUAGES } from '@online-classes/contract';
import { useLanguage, useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { useChooseLanguage } from '../../core/i18n/language';
import { Chips } from '../../ui';

export function LanguageChoice() {
  const { language: label } = useStrings(commonStrings);
  const language = useLanguage();
  const choose = useChooseLanguage();
  return <Chips label={label} choices={LANGUAGES} value={language} onChange={choose} />;
}
