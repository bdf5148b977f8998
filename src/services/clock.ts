export type Clock = {
  getCurrentTime: () => Date
}
