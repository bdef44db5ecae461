// Exports are named, since `export *` would run every file when the app launches.
export { Button, type ButtonKind, type ButtonProps } from './components/Button';
export { Callout, type CalloutProps } from './components/Callout';
export { Card } from './components/Card';
export { ConfirmSheet } from './components/ConfirmSheet';
export { DateStrip } from './components/DateStrip';
export { type Fact, Facts } from './components/Facts';
export { Icon, type IconComponent } from './components/Icon';
export { MAP_PIN, MapPin, WalkLine } from './components/map-marks';
export { Pill, type PillProps } from './components/Pill';
export { QrCode } from './components/QrCode';
export { RoundButton } from './components/RoundButton';
export { Row, RowGroup, type RowProps } from './components/Row';
export { type Choice, type ChoiceProps, Segmented } from './components/Segmented';
export { Sheet, type SheetProps } from './components/Sheet';
export { EmptyView, ErrorView, Skeleton } from './components/states';
export { Text, type TextProps } from './components/Text';
export { Section, Title, type TitleProps } from './components/Title';
export { Touchable, type TouchableProps } from './components/Touchable';
export { toast } from './components/toasts';
export { useTapGuard } from './components/useTapGuard';
export { FormPicker, FormSwitch, FormText } from './forms/controlled-fields';
export { PickerField, type PickerFieldProps } from './forms/PickerField';
export { Select } from './forms/Select';
export { SwitchRow, type SwitchRowProps } from './forms/SwitchRow';
export { TextField, type TextFieldProps } from './forms/TextField';
export { themed, usePalette, useScheme } from './theme/themed';
export {
  COLUMN,
  type Palette,
  radius,
  space,
  TARGET,
  type Tint,
  type Tone,
} from './theme/tokens';
export { UiProvider } from './theme/UiProvider';
export { useLargeText } from './theme/useLargeText';
