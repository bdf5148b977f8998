import { fireEvent, screen, waitFor } from '@testing-library/dom'

export type Step = () => Promise<void>

const WAIT_OPTIONS = { timeout: 10_000 }

function waitForFrame(): Promise<number> {
  return new Promise((resolve) => requestAnimationFrame(resolve))
}

/** Finds the topmost control whose label is `label` or starts with `label,`. */
function findControl(label: string): Promise<HTMLElement> {
  const matchesLabel = (text: string): boolean =>
    text === label || text.startsWith(`${label},`)
  return waitFor(
    () => screen.getAllByLabelText(matchesLabel).at(-1)!,
    WAIT_OPTIONS
  )
}

export function pressControl(label: string): Step {
  return async () => {
    fireEvent.click(await findControl(label))
    await waitForFrame()
  }
}

export function enterText(testId: string, value: string): Step {
  return async () => {
    const field = await screen.findByTestId(testId, {}, WAIT_OPTIONS)
    fireEvent.change(field, { target: { value } })
    await waitForFrame()
  }
}

export function submitText(testId: string, value: string): Step {
  return async () => {
    await enterText(testId, value)()
    fireEvent.keyDown(screen.getByTestId(testId), { key: 'Enter' })
  }
}

export function swipeLeft(label: string): Step {
  return async () => {
    const control = await findControl(label)
    const { right, top } = control.getBoundingClientRect()
    const createEvent = (distance: number): PointerEventInit => ({
      pointerType: 'touch',
      buttons: 1,
      clientX: right - 20 - distance,
      clientY: top + 20
    })

    // The browser refuses to capture a pointer that no device created.
    control.setPointerCapture = control.releasePointerCapture = () => undefined
    await waitForFrame()
    fireEvent.pointerDown(control, createEvent(0))
    for (let distance = 15; distance <= 120; distance += 15) {
      await waitForFrame()
      fireEvent.pointerMove(control, createEvent(distance))
    }
    fireEvent.pointerUp(control, createEvent(120))
  }
}
