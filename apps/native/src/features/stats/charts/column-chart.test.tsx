import { render, screen } from "@testing-library/react-native";
import fc from "fast-check";
import { Path } from "react-native-svg";

import { usePageWidth } from "@/ui/page";
import { useTextScale } from "@/ui/text-scale";

import { ColumnChart } from "./column-chart";

jest.mock("@/ui/page", () => ({ GUTTER: 16, usePageWidth: jest.fn() }));
jest.mock("@/ui/text-scale");

test("each figure above zero has a bar of finite numbers, at any width and text size", () => {
  const sizes = fc.array(fc.oneof(fc.nat(200), fc.maxSafeNat()), { minLength: 1, maxLength: 12 });
  const width = fc.integer({ min: 240, max: 720 });
  const scale = fc.double({ min: 0.5, max: 1.5, noNaN: true });
  fc.assert(
    fc.property(sizes, width, scale, (sizes, width, scale) => {
      usePageWidth.mockReturnValue(width);
      useTextScale.mockReturnValue(scale);
      const marks = sizes.map((size, key) => ({ key, size, colour: "#ffffff" }));
      render(<ColumnChart label="Bars" marks={marks} />);
      const bars = screen
        .getByTestId("drawing", { includeHiddenElements: true })
        .findAllByType(Path);
      expect(bars.map(({ props }) => props.d)).toEqual(
        sizes.filter(Boolean).map(() => expect.not.stringMatching(/NaN|Infinity|undefined/)),
      );
      screen.unmount();
    }),
    { seed: 4, numRuns: 60, examples: [[[5, 10, 10, 10, 189], 360, 0.8]] },
  );
});
