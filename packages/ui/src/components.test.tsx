import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import type { ReactElement, ReactNode } from "react";
import { Modal, Platform } from "react-native";

import {
  Avatar,
  Button,
  CountingNumber,
  DeltaPill,
  Dialog,
  dismissToast,
  ListRow,
  SelectField,
  Sheet,
  showToast,
  Text,
  UiProvider,
} from "./index";

const labels = { back: "Back", close: "Close", clear: "Clear", done: "Done", loading: "Loading" };

function Provider({ children }: { children: ReactNode }) {
  return (
    <UiProvider colorScheme="light" labels={labels} resolveImageUrl={(path) => path}>
      {children}
    </UiProvider>
  );
}

function renderUi(element: ReactElement) {
  render(element, { wrapper: Provider });
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  dismissToast();
});

test("bold text selects a font family and sets no font weight", () => {
  renderUi(<Text variant="title">Rankings</Text>);

  expect(screen.getByText("Rankings")).toHaveStyle({
    fontFamily: "Montserrat_700Bold",
    fontWeight: undefined,
  });
});

test("a loading button ignores presses", () => {
  const onPress = jest.fn();
  renderUi(<Button label="Save" isLoading onPress={onPress} />);

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  [19, "+19"],
  [-19, "−19"],
  [-0, "0"],
])("a delta of %d reads %s", (delta, expectedText) => {
  renderUi(<DeltaPill delta={delta} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("initials keep a character outside the basic plane whole", () => {
  renderUi(<Avatar person={{ id: "1", displayName: "🎾 ortega ruiz" }} />);

  expect(screen.getByText("🎾O", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("a row with a spoken summary is one screen reader stop, named by the summary", () => {
  renderUi(<ListRow title="Sara" aria-label="Number 3, Sara" onPress={jest.fn()} />);

  expect(screen.getByRole("button", { name: "Number 3, Sara" })).toBeOnTheScreen();
  expect(screen.queryByRole("img")).toBeNull();
});

test("a counting number ends on its new value", async () => {
  renderUi(<CountingNumber value={1200} />);

  screen.rerender(<CountingNumber value={1219} />);
  await advanceTime(1000);

  expect(screen.getByText("1219")).toBeOnTheScreen();
});

test("a select field reports the picked value: at once on Android, on Done on iOS", () => {
  const onChange = jest.fn();
  const options = [
    { value: "right", label: "Right" },
    { value: "left", label: "Left" },
  ];
  renderUi(<SelectField label="Hand" options={options} value="right" onChange={onChange} />);

  fireEvent.press(screen.getByRole("button", { name: "Hand, Right" }));
  fireEvent(
    screen.UNSAFE_getByProps({ prompt: "Hand", selectedValue: "right" }),
    "valueChange",
    "left",
  );
  if (Platform.OS === "ios") {
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
  }

  expect(onChange.mock.calls).toEqual([["left"]]);
});

describe("overlays", () => {
  function Overlays({
    open,
    onClose = jest.fn(),
    onClosed,
  }: {
    open: "sheet" | "dialog" | null;
    onClose?: () => void;
    onClosed?: () => void;
  }) {
    return (
      <>
        <Dialog isOpen={open === "dialog"} onClose={onClose} title="Remove Sara?" actions={null} />
        <Sheet isOpen={open === "sheet"} onClose={onClose} onClosed={onClosed} title="Sara">
          <Text>Actions</Text>
        </Sheet>
      </>
    );
  }

  test("the Android back button closes a sheet", () => {
    const onClose = jest.fn();
    renderUi(<Overlays open="sheet" onClose={onClose} />);

    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("a dialog waits for a closing sheet to leave the screen", async () => {
    renderUi(<Overlays open="sheet" />);

    screen.rerender(<Overlays open="dialog" />);
    expect(screen.queryByText("Remove Sara?")).toBeNull();
    await advanceTime(500);

    expect(screen.getByText("Remove Sara?")).toBeOnTheScreen();
  });

  test("onClosed runs once, after the exit animation", async () => {
    const onClosed = jest.fn();
    renderUi(<Overlays open="sheet" onClosed={onClosed} />);

    screen.rerender(<Overlays open={null} onClosed={onClosed} />);
    expect(onClosed).not.toHaveBeenCalled();
    await advanceTime(500);

    expect(onClosed).toHaveBeenCalledTimes(1);
  });

  test("a toast appears once, inside the open sheet's window", () => {
    renderUi(<Overlays open="sheet" />);

    act(() => showToast({ message: "Saved" }));

    expect(screen.getAllByText("Saved")).toHaveLength(1);
    expect(within(screen.UNSAFE_getByType(Modal)).getByText("Saved")).toBeOnTheScreen();
  });
});

test("a toast dismisses itself", async () => {
  renderUi(<Text>Home</Text>);

  act(() => showToast({ message: "Saved" }));
  await advanceTime(3000);

  expect(screen.queryByText("Saved")).toBeNull();
});
