export { Theme, useThemeName } from "@tamagui/core";
export { XStack, YStack } from "@tamagui/stacks";

export { Button, type ButtonProps } from "./controls/button";
export { Chip, ChipGroup } from "./controls/chip";
export { IconButton, type IconButtonProps } from "./controls/icon-button";
export type { Option, OptionControlProps } from "./controls/option";
export { SegmentedTabs } from "./controls/segmented-tabs";
export { TextLink } from "./controls/text-link";
export { Avatar, type AvatarPerson, AvatarStack } from "./display/avatar";
export { CountBadge } from "./display/count-badge";
export { CountingNumber } from "./display/counting-number";
export { FormMarkers } from "./display/form-markers";
export { MedalRank } from "./display/medal-rank";
export { DeltaPill, formatSignedNumber, Pill } from "./display/pill";
export { Podium, type PodiumEntry } from "./display/podium";
export { ProgressBar } from "./display/progress-bar";
export { ScoreRows, type ScoreTeam } from "./display/score-rows";
export { Sparkline } from "./display/sparkline";
export { type Stat, StatCells } from "./display/stat-cells";
export { DateTile, IconTile } from "./display/tiles";
export { Banner, Note } from "./feedback/banner";
export { Confetti } from "./feedback/confetti";
export { EmptyState, ErrorState } from "./feedback/empty-state";
export { Skeleton, SkeletonGroup, SkeletonRows } from "./feedback/skeleton";
export { ButtonField } from "./forms/button-field";
export { Field, FieldError, type FieldProps } from "./forms/field";
export { PickerSheet } from "./forms/picker-sheet";
export { SearchField } from "./forms/search-field";
export { SelectField } from "./forms/select-field";
export { TextField, type TextFieldProps } from "./forms/text-field";
export { Ball } from "./illustrations/ball";
export { CourtIllustration } from "./illustrations/court-illustration";
export { CourtLines } from "./illustrations/court-lines";
export { AppleLogo, GoogleLogo } from "./illustrations/provider-logos";
export { Card, Divider, HeroCard } from "./layout/card";
export {
  NavigationHeader,
  type NavigationHeaderProps,
  SectionHeading,
  TitleHeader,
} from "./layout/headers";
export { Screen } from "./layout/screen";
export { ScreenScroll, useScreenScrollProps } from "./layout/screen-scroll";
export { ListGroup, ListGroupItem } from "./lists/list-group";
export { ListRow, type ListRowProps } from "./lists/list-row";
export { PinnedRow } from "./lists/pinned-row";
export { RadioList, RadioRow } from "./lists/radio-list";
export { SwitchRow } from "./lists/switch-row";
export { Dialog } from "./overlays/dialog";
export { Sheet, type SheetProps } from "./overlays/sheet";
export { dismissToast, showToast } from "./overlays/toast-store";
export { Icon, type IconComponent } from "./primitives/icon";
export { SpokenSummary } from "./primitives/spoken-summary";
export { Heading, Text, type TextProps } from "./primitives/text";
export { Touchable } from "./primitives/touchable";
export { useEntranceProgress } from "./primitives/use-entrance-progress";
export { useIsNarrow } from "./primitives/use-is-narrow";
export { type ColorName, type ColorScheme, type Tone } from "./theme/colors";
export { fontAssets, fontFamilies } from "./theme/fonts";
export { durations, MIN_TOUCH_SIZE, radii, spacing } from "./theme/metrics";
export type { UiLabels } from "./theme/ui-context";
export { useColors } from "./theme/use-colors";
export { UiProvider } from "./ui-provider";
