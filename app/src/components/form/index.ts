export * from './ChoiceField';
export * from './Field';
export * from './FormScreen';
export * from './Input';
export * from './Picker';
export * from './PickerField';
export * from './SubmitButton';
export * from './TextField';
