export { VictoryArea, VictoryBar, VictoryPie } from "victory-native";
