// A module otherwise runs when it is first used. Today needs these at once, so they run while the
// database is still opening.
import '@/components/common/Icon';
import '@/components/common/ProgressRing';
import '@/components/common/Touchable';
import '@/components/layout/Page';
import '@/i18n';
import '@/navigation/RootNavigator';
import '@/navigation/TabBar';
import '@/navigation/TodayStack';
import '@/screens/today/components/DayColumn';
import '@/screens/today/components/Greeting';
import '@/screens/today/components/HabitChip';
import '@/screens/today/components/StripDay';
import '@/screens/today/TodayScreen';
