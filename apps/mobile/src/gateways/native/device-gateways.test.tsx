import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { UiProvider } from "@remontada/ui";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Share, View } from "react-native";

import { AndroidDateTimeDialog } from "./android-date-time-dialog";
import { deviceCalendar } from "./calendar";
import { IosDateTimeDialog } from "./ios-date-time-dialog";
import { photoPicker, spreadsheetPicker } from "./pickers";
import { shareSheet } from "./share";
import { viewCapture } from "./view-capture";

const mockLibrary = {
  createEventInCalendarAsync: jest.fn(),
  getCalendarPermissionsAsync: jest.fn(),
  getDocumentAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  resize: jest.fn(),
  saveAsync: jest.fn(async () => ({ uri: "file:///cache/resized.jpg" })),
  shareAsync: jest.fn(),
  captureRef: jest.fn(),
  write: jest.fn(),
  copy: jest.fn(),
};

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-calendar/legacy", () => ({
  CalendarDialogResultActions: { done: "done", saved: "saved" },
  createEventInCalendarAsync: (event: unknown) => mockLibrary.createEventInCalendarAsync(event),
  getCalendarPermissionsAsync: () => mockLibrary.getCalendarPermissionsAsync(),
}));
jest.mock("expo-document-picker", () => ({
  getDocumentAsync: () => mockLibrary.getDocumentAsync(),
}));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: () => mockLibrary.launchImageLibraryAsync(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockLibrary.resize,
      renderAsync: async () => ({ saveAsync: mockLibrary.saveAsync }),
    }),
  },
}));
jest.mock("expo-sharing", () => ({
  shareAsync: (uri: string, options: unknown) => mockLibrary.shareAsync(uri, options),
}));
jest.mock("react-native-view-shot", () => ({ captureRef: () => mockLibrary.captureRef() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function File(...segments: string[]) {
    const { write, copy } = mockLibrary;
    return { uri: segments.join("/"), size: 2048, create: jest.fn(), write, copy };
  },
}));

beforeEach(() => jest.clearAllMocks());

describe("calendar", () => {
  const event = { title: "Padel", startDate: new Date(0), endDate: new Date(1), location: "Norte" };

  test.each([
    ["undetermined", true],
    ["granted", true],
    ["denied", false],
  ])("with permission %s, availability is %s", async (status, expected) => {
    mockLibrary.getCalendarPermissionsAsync.mockResolvedValue({ status });

    expect(await deviceCalendar.isAvailable()).toBe(expected);
  });

  test.each([
    ["saved", "saved"],
    ["canceled", "cancelled"],
    ["done", "unknown"],
  ])("the dialog's action %s gives the outcome %s", async (action, expected) => {
    mockLibrary.createEventInCalendarAsync.mockResolvedValue({ action, id: null });

    expect(await deviceCalendar.addEvent(event)).toBe(expected);
    expect(mockLibrary.createEventInCalendarAsync).toHaveBeenCalledWith(event);
  });
});

describe("share", () => {
  test("text goes in the message, which both platforms keep", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

    await shareSheet.shareText("Join us");

    expect(share).toHaveBeenCalledWith({ message: "Join us" });
  });

  test("a text file is written to the cache and shared", async () => {
    await shareSheet.shareTextFile({ fileName: "a.csv", mimeType: "text/csv", content: "1,2" });

    expect(mockLibrary.write).toHaveBeenCalledWith("1,2");
    expect(mockLibrary.shareAsync).toHaveBeenCalledWith("file:///cache/a.csv", {
      mimeType: "text/csv",
    });
  });

  test("a slash in a season's name creates no directory", async () => {
    await shareSheet.shareTextFile({ fileName: "2026/27.csv", mimeType: "text/csv", content: "" });

    expect(mockLibrary.shareAsync.mock.calls[0][0]).toBe("file:///cache/2026-27.csv");
  });

  test("an image is shared under its file name", async () => {
    await shareSheet.shareImage({ uri: "file:///tmp/1.png", fileName: "result.png" });

    expect(mockLibrary.copy).toHaveBeenCalledWith(expect.anything(), { overwrite: true });
    expect(mockLibrary.shareAsync).toHaveBeenCalledWith("file:///cache/result.png", {
      mimeType: "image/png",
      UTI: "public.png",
    });
  });
});

describe("pickers", () => {
  const CANCELLED_RESULT = { canceled: true, assets: null };

  function pickPhotoWithWidth(width: number) {
    mockLibrary.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: "file:///original.heic", width }],
    });
    return photoPicker.pickPhoto();
  }

  test("a spreadsheet becomes a Blob that React Native uploads from its URI", async () => {
    const asset = { uri: "file:///cache/1.csv", name: "liga.csv", mimeType: "text/csv" };
    mockLibrary.getDocumentAsync.mockResolvedValue({ assets: [asset] });

    const file = await spreadsheetPicker.pickSpreadsheet();

    expect(file?.uploadPart).toBeInstanceOf(Blob);
    expect(file?.uploadPart).toMatchObject({ uri: asset.uri, name: "liga.csv", type: "text/csv" });
  });

  test("a cancelled spreadsheet picker gives null", async () => {
    mockLibrary.getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await spreadsheetPicker.pickSpreadsheet()).toBeNull();
  });

  test("a large photo is scaled down", async () => {
    await pickPhotoWithWidth(4032);

    expect(mockLibrary.resize).toHaveBeenCalledWith({ width: 512 });
  });

  test("a small photo is not scaled up", async () => {
    await pickPhotoWithWidth(300);

    expect(mockLibrary.resize).not.toHaveBeenCalled();
  });

  test("a photo is uploaded as JPEG", async () => {
    const file = await pickPhotoWithWidth(300);

    expect(mockLibrary.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
    expect(file).toMatchObject({ uri: "file:///cache/resized.jpg", name: "photo.jpg" });
  });

  test("a cancelled photo picker gives null", async () => {
    mockLibrary.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await photoPicker.pickPhoto()).toBeNull();
  });
});

test.each(["/tmp/card.png", "file:///tmp/card.png"])(
  "a view captured at %s gives a file URI",
  async (location) => {
    const viewRef = createRef<View>();
    render(<View ref={viewRef} />);
    mockLibrary.captureRef.mockResolvedValue(location);

    const uri = viewRef.current && (await viewCapture.captureView(viewRef.current));

    expect(uri).toBe("file:///tmp/card.png");
  },
);

describe("date and time dialogs", () => {
  const PICKED_DAY = new Date(2027, 0, 14, 18, 0);
  const PICKED_TIME = new Date(2027, 0, 14, 19, 30);
  const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
  const props = {
    isOpen: true,
    value: new Date(2027, 0, 11, 18, 0),
    minimumDate: new Date(2027, 0, 10),
    maximumDate: new Date(2028, 0, 10),
    locale: "en-GB",
    title: "Date and time",
    confirmLabel: "Done",
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };

  function renderAndroidDialog() {
    render(<AndroidDateTimeDialog {...props} />);
    return () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  }

  test("Android asks for a date within the range first", () => {
    const getDialog = renderAndroidDialog();

    const { minimumDate, maximumDate } = props;
    expect(getDialog()).toMatchObject({ mode: "date", minimumDate, maximumDate });
  });

  test("Android confirms the time picked on the picked day", () => {
    const getDialog = renderAndroidDialog();

    getDialog()?.onValueChange?.(CHANGE_EVENT, PICKED_DAY);
    expect(getDialog()).toMatchObject({ mode: "time", value: PICKED_DAY });
    getDialog()?.onValueChange?.(CHANGE_EVENT, PICKED_TIME);

    expect(props.onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  test("Android skips the time dialog when only a date is requested", () => {
    render(<AndroidDateTimeDialog {...props} isDateOnly />);

    jest
      .mocked(DateTimePickerAndroid.open)
      .mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_DAY);

    expect(props.onConfirm.mock.calls).toEqual([[PICKED_DAY]]);
  });

  test("Android cancels when the time dialog is dismissed", () => {
    const getDialog = renderAndroidDialog();

    getDialog()?.onValueChange?.(CHANGE_EVENT, PICKED_DAY);
    getDialog()?.onDismiss?.();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  test("iOS confirms the picked value only when the button is pressed", () => {
    const labels = {
      back: "Back",
      close: "Close",
      clear: "Clear",
      done: "Done",
      loading: "Loading",
    };
    render(
      <UiProvider colorScheme="light" labels={labels} resolveImageUrl={String}>
        <IosDateTimeDialog {...props} />
      </UiProvider>,
    );

    const picker = jest.mocked(DateTimePicker).mock.lastCall?.[0];
    act(() => picker?.onValueChange?.(CHANGE_EVENT, PICKED_TIME));
    fireEvent.press(screen.getByRole("button", { name: "Done" }));

    expect(picker).toMatchObject({ mode: "datetime" });
    expect(props.onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });
});
