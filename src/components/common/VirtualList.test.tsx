import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { measureItemLayout } from '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './VirtualList';

const Stack = createNativeStackNavigator();
const ITEMS = Array.from({ length: 300 }, (_, index) => `Row ${index}`);

const EmptyScreen = () => null;

test('a list whose data becomes undefined reports that no item is viewable', async () => {
  jest.useFakeTimers();
  const onViewableItemsChanged = jest.fn();
  const createList = (data?: string[]) => (
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="List">
          {() => (
            <VirtualList
              data={data}
              renderItem={({ item }) => <Text>{item}</Text>}
              onViewableItemsChanged={onViewableItemsChanged}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
  render(createList(ITEMS));
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  screen.rerender(createList(undefined));
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(onViewableItemsChanged).toHaveBeenLastCalledWith(
    expect.objectContaining({ viewableItems: [] }),
  );
});

test('a hidden list whose items measure 0 stays short, and loads no page', async () => {
  jest.useFakeTimers();
  jest
    .mocked(measureItemLayout)
    .mockReturnValue({ x: 0, y: 0, width: 0, height: 0 });
  const onEndReached = jest.fn();

  render(
    <NavigationContainer
      initialState={{ routes: [{ name: 'List' }, { name: 'Cover' }] }}
    >
      <Stack.Navigator>
        <Stack.Screen name="List">
          {() => (
            <VirtualList
              data={ITEMS}
              renderItem={({ item }) => <Text>{item}</Text>}
              onEndReached={onEndReached}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Cover" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(
    screen.getAllByText(/^Row/, { includeHiddenElements: true }).length,
  ).toBeLessThanOrEqual(30);
  expect(onEndReached).not.toHaveBeenCalled();
});
