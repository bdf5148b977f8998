import type { Platform } from '../releaseBundle'
import { getApiResponse } from './apiResponses'

type EmitDeviceEvent = (name: string, payload: unknown) => void

type NativeRequest = {
  method: string
  url: string
  headers: Record<string, string>
  data: { string?: string }
}
type BlobHandle = { blobId: string }
type BlobPart =
  | { type: 'blob'; data: BlobHandle }
  | { type: 'string'; data: string }

/** The native modules behind fetch. They answer in memory and open no socket. */
export function createNetworking(
  platform: Platform,
  emitEvent: EmitDeviceEvent
) {
  const requests: (Omit<NativeRequest, 'data'> & { body?: string })[] = []
  const blobs = new Map<string, string>()

  function handleRequest(
    requestId: number,
    { method, url, headers, data }: NativeRequest
  ) {
    requests.push({ method, url, headers, body: data.string })
    const { status, contentType, body } = getApiResponse(url)
    const blobId = `response${requestId}`
    blobs.set(blobId, body)

    setImmediate(() => {
      emitEvent('didReceiveNetworkResponse', [
        requestId,
        status,
        { 'Content-Type': contentType },
        url
      ])
      emitEvent('didReceiveNetworkData', [
        requestId,
        { blobId, offset: 0, size: body.length }
      ])
      emitEvent('didCompleteNetworkResponse', [requestId, null, false])
    })
  }

  function sendIosRequest(
    request: NativeRequest,
    setRequestId: (requestId: number) => void
  ) {
    const requestId = requests.length + 1
    setRequestId(requestId)
    handleRequest(requestId, request)
  }

  function sendAndroidRequest(
    method: string,
    url: string,
    requestId: number,
    headerEntries: [string, string][],
    data: NativeRequest['data']
  ) {
    const headers = Object.fromEntries(headerEntries)
    handleRequest(requestId, { method, url, headers, data })
  }

  const modules = {
    Networking: {
      sendRequest: platform === 'ios' ? sendIosRequest : sendAndroidRequest
    },
    BlobModule: {
      createFromParts: (parts: BlobPart[], blobId: string) => {
        const texts = parts.map((part) =>
          part.type === 'blob' ? blobs.get(part.data.blobId) : part.data
        )
        blobs.set(blobId, texts.join(''))
      }
    },
    FileReaderModule: {
      readAsText: async ({ blobId }: BlobHandle) => blobs.get(blobId)
    }
  }

  return { modules, requests }
}
