export { VictoryArea } from "victory-area";
export { VictoryBar } from "victory-bar";
export { VictoryPie } from "victory-pie";
