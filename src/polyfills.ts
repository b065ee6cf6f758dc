// Hermes lacks `crypto.getRandomValues` (used by uuid) and `Intl.PluralRules` (used by i18next).
import 'react-native-get-random-values';
import 'intl-pluralrules';
