// A browser makes room for its keyboard itself, so the native library stays out of its bundle.
export { Fragment as KeyboardRider, Fragment as KeyboardRoom } from "react";
export { ScrollView as KeyboardScroll } from "react-native";
