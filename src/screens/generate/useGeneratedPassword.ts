import { useState } from 'react'
import { computeEntropyBits } from '../../lib/generator/entropy'
import { generatePassword } from '../../lib/generator/generatePassword'
import { createPasswordPolicy } from '../../lib/generator/passwordPolicy'
import type { GeneratorSettings } from '../../lib/generator/presets'
import { useAppContext } from '../../providers/AppContextProvider'

type GeneratorOutput = {
  settings: GeneratorSettings
  password: string
  entropyBits: number
}

/** Generates a password on mount and for each new `settings` object. */
export function useGeneratedPassword(
  settings: GeneratorSettings
): GeneratorOutput & { regeneratePassword: () => void } {
  const { randomSource } = useAppContext().services

  function generateOutput(): GeneratorOutput {
    const policy = createPasswordPolicy(settings)
    return {
      settings,
      password: generatePassword(policy, randomSource),
      entropyBits: computeEntropyBits(policy)
    }
  }

  const [output, setOutput] = useState(generateOutput)
  // An effect would show the old password with the new settings for a frame.
  if (output.settings !== settings) setOutput(generateOutput())

  return { ...output, regeneratePassword: () => setOutput(generateOutput()) }
}
