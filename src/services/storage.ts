/** A key-value store on the device. Each promise rejects on an I/O failure. */
export type Storage = {
  /** Reads every key with its value. There may be over 10,000 keys. */
  readAllValues: () => Promise<Map<string, string>>
  writeValue: (key: string, value: string) => Promise<void>
  removeValues: (keys: string[]) => Promise<void>
}
