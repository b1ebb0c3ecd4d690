import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import type { PhotoPickerGateway, PickedFile, SpreadsheetPickerGateway } from "../pickers";

const PHOTO_MAX_WIDTH_PIXELS = 512;
const PHOTO_JPEG_QUALITY = 0.85;

/** Android's file providers disagree on the type of a CSV file. */
const SPREADSHEET_MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

function createPickedFile(uri: string, name: string, mimeType: string): PickedFile {
  // React Native uploads the file at a part's `uri`, but the generated client serialises every
  // value that is not a Blob as JSON. The part is therefore an empty Blob with a `uri`.
  const uploadPart = Object.assign(new Blob([], { type: mimeType }), { uri, name });
  return { name, uri, byteCount: new File(uri).size, uploadPart };
}

export const spreadsheetPicker: SpreadsheetPickerGateway = {
  async pickSpreadsheet(): Promise<PickedFile | null> {
    const result = await getDocumentAsync({
      type: SPREADSHEET_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    const asset = result.assets?.[0];
    if (asset === undefined) {
      return null;
    }
    // Android refuses a multipart file without a content type.
    return createPickedFile(asset.uri, asset.name, asset.mimeType ?? "application/octet-stream");
  },
};

/** The system photo picker runs outside the app, so it needs no library permission. */
export const photoPicker: PhotoPickerGateway = {
  async pickPhoto(): Promise<PickedFile | null> {
    const result = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsEditing: true,
      aspect: [1, 1],
    });
    const asset = result.assets?.[0];
    if (asset === undefined) {
      return null;
    }
    const context = ImageManipulator.manipulate(asset.uri);
    if (asset.width > PHOTO_MAX_WIDTH_PIXELS) {
      context.resize({ width: PHOTO_MAX_WIDTH_PIXELS });
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return createPickedFile(uri, "photo.jpg", "image/jpeg");
  },
};
