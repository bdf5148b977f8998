import './preview.css'
import { createRoot } from 'react-dom/client'
import { enableScreens } from 'react-native-screens'
import { App } from '../../src/App'
import { createStores } from '../../src/stores/createStores'
import { SampleDataFrame } from '../SampleDataFrame'
import { findScenario } from '../scenarios'
import { createPreviewServices } from './createPreviewServices'
import { createScenarioServices } from './createScenarioServices'
import { NotificationTray } from './NotificationTray'
import { simulateFontScale } from './simulateFontScale'

const parameters = new URLSearchParams(location.search)
const scenarioId = parameters.get('scenario')
const scenario = scenarioId === null ? null : findScenario(scenarioId)
const services = scenario
  ? await createScenarioServices(scenario)
  : createPreviewServices()

if (parameters.has('fontScale'))
  simulateFontScale(Number(parameters.get('fontScale')))

// Hides inactive tabs, which is the default on a phone.
enableScreens()

createRoot(document.getElementById('root')!).render(
  <SampleDataFrame>
    <App services={services} stores={createStores(services)} />
    <NotificationTray notifications={services.notifications} />
  </SampleDataFrame>
)

for (const runStep of scenario?.steps ?? []) await runStep()
document.body.dataset.ready = 'true'
