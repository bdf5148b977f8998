import {
  ANDROID_MAIN,
  IOS_SOURCE_DIRECTORIES,
  listFiles,
  readText
} from './projectFiles'

test('no native file has text from the React Native template', () => {
  const filePaths = [
    ...listFiles(
      ANDROID_MAIN,
      'ios/Leaklight.xcodeproj',
      ...IOS_SOURCE_DIRECTORIES
    ),
    'android/app/build.gradle',
    'android/settings.gradle',
    'ios/Podfile'
  ]

  const pathsWithTemplateText = filePaths.filter((filePath) =>
    /HelloWorld|Hello App|reactjs\.native\.example/i.test(readText(filePath))
  )

  expect(pathsWithTemplateText).toEqual([])
})
