import { screen } from '@testing-library/react-native'

function getTextContent(node): string {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('')
}

export function readGeneratedPassword(): string {
  return getTextContent(screen.getByTestId('generated-password'))
}
