export { FlatList as SheetFlatList } from 'react-native-actions-sheet';

export { Button, ButtonPair, type Action, type ButtonProps } from './buttons/Button';
export { Chip } from './buttons/Chip';
export { FloatingActionButton } from './buttons/FloatingActionButton';
export { IconButton } from './buttons/IconButton';
export { SegmentedControl } from './buttons/SegmentedControl';
export { Badge } from './feedback/Badge';
export { Banner } from './feedback/Banner';
export { EmptyState } from './feedback/EmptyState';
export { ErrorBanner } from './feedback/ErrorBanner';
export { ErrorBoundary, ErrorScreen } from './feedback/ErrorBoundary';
export { ProgressBar, Spinner } from './feedback/progress';
export { QueryStatus, QueryView } from './feedback/QueryView';
export { Skeleton, SkeletonBlock } from './feedback/Skeleton';
export { SnackbarProvider, useSnackbar } from './feedback/Snackbar';
export { SnackbarAnchor } from './feedback/SnackbarAnchor';
export { StatusIndicator } from './feedback/StatusIndicator';
export { useExclusiveTask } from './feedback/useExclusiveTask';
export { FormTextField } from './fields/FormTextField';
export { NumberField } from './fields/NumberField';
export { SearchField } from './fields/SearchField';
export { SliderField } from './fields/SliderField';
export { TextArea } from './fields/TextArea';
export { TextField } from './fields/TextField';
export { TextInput } from './fields/TextInput';
export { TextPreviewRow } from './fields/TextPreviewRow';
export { AppBar, AppBarAddButton, ChatAppBar, RootAppBar } from './layout/AppBar';
export {
  FormFlatList,
  FormScrollView,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  useListContentStyle,
} from './layout/Screen';
export { TabBar } from './layout/TabBar';
export { ActivityCard, ActivityRow } from './lists/ActivityRow';
export { DeleteRow } from './lists/DeleteRow';
export { getRowPosition, ListGroup, RowDivider, type RowPosition } from './lists/ListGroup';
export { ListItem } from './lists/ListItem';
export { Footnote, Section, SectionHeader } from './lists/Section';
export { RadioRow, Switch, SwitchRow } from './lists/selectionRows';
export { SuggestionList } from './lists/SuggestionList';
export { BottomSheet } from './overlays/BottomSheet';
export { ConfirmDialog } from './overlays/ConfirmDialog';
export { Dialog } from './overlays/Dialog';
export { DiscardDialog, useDiscardGuard } from './overlays/discardGuard';
export { OverlayProvider, type OverlayProps } from './overlays/Overlay';
export { TextEditorSheet } from './overlays/TextEditorSheet';
export { TextPromptDialog } from './overlays/TextPromptDialog';
export { AppLogo } from './primitives/AppLogo';
export { HapticsContext } from './primitives/haptics';
export { Icon, type IconComponent } from './primitives/Icon';
export { MaxFontScaleContext, Text } from './primitives/Text';
export { Avatar, IconTile, MonogramTile } from './primitives/tiles';
