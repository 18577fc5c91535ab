// Apart from the rest of the design system, so that screens without a form do not load the form library.
export * from '../Tick';
export * from './ChoiceFields';
export * from './DateTimeField';
export * from './DayField';
export * from './Draft';
export * from './Field';
export * from './FormDialog';
export * from './MoneyField';
export * from './Picker';
export * from './TextField';
export * from './useDiscardQuestion';
export * from './useForm';
