// A browser makes room for its keyboard itself, so the native library stays out of its bundle.
export { Fragment as KeyboardFooter, Fragment as KeyboardInset } from "react";
export { ScrollView as KeyboardScroll } from "react-native";
