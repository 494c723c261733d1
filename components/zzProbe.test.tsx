import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { FlashList } from '@shopify/flash-list';
import Sortable from 'react-native-sortables';
import Check from 'lucide-react-native/icons/check';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { BottomSheetModal, BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Picker from 'react-native-picker-select';
import * as v from 'valibot';
import { DateTime } from 'luxon';
import { useFonts } from 'expo-font';
import 'i18next';
import 'react-i18next';
import 'zustand';
import 'papaparse';
import 'intl-pluralrules';
import 'p-limit';
const T = createBottomTabNavigator();
const S = createNativeStackNavigator();
function A() {
  useReducedMotion();
  useFonts({});
  v.string();
  DateTime.utc();
  const s = useAnimatedStyle(() => ({ opacity: 1 }));
  return (
    <KeyboardAwareScrollView>
      <Animated.View style={s} />
      <Check />
      <Swipeable>
        <Text>sw</Text>
      </Swipeable>
      <Picker items={[{ label: 'a', value: 1 }]} onValueChange={() => {}} />
      <BottomSheetModal>
        <Text>x</Text>
      </BottomSheetModal>
      <Sortable.Grid data={['s1']} renderItem={({ item }) => <Text>{item}</Text>} />
      <FlashList data={['f1']} renderItem={({ item }) => <Text>{item}</Text>} />
    </KeyboardAwareScrollView>
  );
}
const Tabs = () => (
  <T.Navigator>
    <T.Screen name="A" component={A} />
  </T.Navigator>
);
test('p', async () => {
  jest.useFakeTimers();
  render(
    <GestureHandlerRootView>
      <KeyboardProvider>
        <BottomSheetModalProvider>
          <NavigationContainer>
            <S.Navigator>
              <S.Screen name="T" component={Tabs} />
            </S.Navigator>
          </NavigationContainer>
        </BottomSheetModalProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>,
  );
  await screen.findByText('f1');
  screen.getByText('s1');
  screen.getByText('sw');
});
