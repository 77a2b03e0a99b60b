import { Platform, type Role, type ViewProps } from 'react-native';

// iOS has no trait for the `tab` role. VoiceOver says "tab" for each button inside a view with the tab bar trait.
const IS_IOS = Platform.OS === 'ios';

export const TAB_ROLE: Role = IS_IOS ? 'button' : 'tab';

/** For the view around all tabs. Android throws on the `tabbar` role. */
export const TAB_BAR_PROPS: ViewProps = IS_IOS ? { accessibilityRole: 'tabbar', collapsable: false } : {};
