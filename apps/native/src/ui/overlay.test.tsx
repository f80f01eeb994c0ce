import { render, screen } from "@testing-library/react-native";
import { Modal } from "react-native";

import { Overlay } from "./overlay";

test("an overlay leaves a rotated screen as it is", () => {
  render(<Overlay />);
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain("landscape");
});
