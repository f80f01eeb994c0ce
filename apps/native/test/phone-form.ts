import { convertFormDataAsync } from "expo/src/winter/fetch/convertFormData";
import PhoneFormData from "react-native/Libraries/Network/FormData";

const { installFormDataPatch } = jest.requireActual("expo/src/winter/FormData");

/** Runs `work` with the phone's FormData, and gives the body that the phone's fetch makes of its form. */
export async function formSentBy(work) {
  const standard = globalThis.FormData;
  const form = new (installFormDataPatch(PhoneFormData))();
  globalThis.FormData = new Proxy(PhoneFormData, { construct: () => form });
  try {
    await work();
  } finally {
    globalThis.FormData = standard;
  }
  return new TextDecoder().decode((await convertFormDataAsync(form)).body);
}
