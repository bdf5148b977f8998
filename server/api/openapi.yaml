openapi: 3.0.3
info:
  title: Leaklight API
  version: 1.0.0
  description: >-
    The server of the Leaklight app. No route needs an account, a cookie or an
    identifier.
paths:
  /range/{prefix}:
    get:
      operationId: getRange
      summary: List the breached SHA-1 hashes that start with a prefix
      parameters:
        - name: prefix
          in: path
          required: true
          description: The first 5 hexadecimal digits of a SHA-1 hash.
          schema:
            type: string
            pattern: '^[0-9A-Fa-f]{5}$'
        - name: Add-Padding
          in: header
          description: >-
            With `true`, zero-count lines fill the response to the next multiple
            of 2,500 lines, and the response is not cacheable.
          schema:
            type: string
      responses:
        '200':
          description: Sorted uppercase `SUFFIX:COUNT` lines, separated by CRLF.
          content:
            text/plain:
              schema:
                type: string
        '304':
          description: The range matches the `If-None-Match` header.
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '503':
          $ref: '#/components/responses/Unavailable'
  /email/breaches:
    post:
      operationId: listEmailBreaches
      summary: List the breaches that contain an email address
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailBreachesRequest'
      responses:
        '200':
          description: The breaches. An empty list means that none was found.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BreachRecord'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '413':
          $ref: '#/components/responses/BodyTooLarge'
        '429':
          $ref: '#/components/responses/RateLimited'
        '502':
          $ref: '#/components/responses/UpstreamFailure'
        '503':
          $ref: '#/components/responses/Unavailable'
  /waitlist:
    post:
      operationId: joinWaitlist
      summary: Count one anonymous signup for email monitoring
      responses:
        '204':
          description: The signup is stored.
        '429':
          $ref: '#/components/responses/RateLimited'
        '503':
          $ref: '#/components/responses/Unavailable'
  /entitlement/verify:
    post:
      operationId: verifyEntitlement
      summary: Verify a purchase with the App Store or Google Play
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Purchase'
      responses:
        '200':
          description: >-
            The store's answer. `isPro` is false only for a refunded, canceled
            or unpaid purchase.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Entitlement'
        '400':
          $ref: '#/components/responses/InvalidRequest'
        '413':
          $ref: '#/components/responses/BodyTooLarge'
        '422':
          $ref: '#/components/responses/InvalidToken'
        '429':
          $ref: '#/components/responses/RateLimited'
        '502':
          $ref: '#/components/responses/UpstreamFailure'
        '503':
          $ref: '#/components/responses/Unavailable'
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is running
      responses:
        '200':
          description: The process is running.
  /readyz:
    get:
      operationId: getReadiness
      summary: Report whether the database is reachable
      responses:
        '200':
          description: The server can answer requests.
        '503':
          $ref: '#/components/responses/Unavailable'
components:
  schemas:
    EmailAddress:
      type: string
      maxLength: 254
      pattern: "^[A-Za-z0-9!#$%&'*+/=?^_`{|}~-]+(\\.[A-Za-z0-9!#$%&'*+/=?^_`{|}~-]+)*@([A-Za-z0-9-]+\\.)+[A-Za-z][A-Za-z0-9-]*[A-Za-z0-9]$"
    EmailBreachesRequest:
      type: object
      required: [address]
      properties:
        address:
          $ref: '#/components/schemas/EmailAddress'
    BreachRecord:
      type: object
      required: [name, title, breachDate, dataClasses]
      properties:
        name:
          type: string
          description: The stable key of the breach.
        title:
          type: string
        breachDate:
          type: string
          format: date
        dataClasses:
          type: array
          items:
            type: string
    Purchase:
      type: object
      required: [platform, token]
      properties:
        platform:
          type: string
          enum: [ios, android]
        token:
          type: string
          minLength: 1
          description: A StoreKit 2 JWS or a Google Play purchase token.
    Entitlement:
      type: object
      required: [isPro, productId, verifiedAt]
      properties:
        isPro:
          type: boolean
        productId:
          type: string
        verifiedAt:
          type: string
          format: date-time
          description: Always in UTC.
    Error:
      type: object
      required: [message]
      properties:
        message:
          type: string
  responses:
    InvalidRequest:
      description: A parameter or the body is invalid.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    BodyTooLarge:
      description: The body exceeds the size limit of the route.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    InvalidToken:
      description: The token is invalid, or is for another app or product.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    RateLimited:
      description: A rate limit is exceeded.
      headers:
        Retry-After:
          description: Seconds until a retry can succeed.
          schema:
            type: integer
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    UpstreamFailure:
      description: The breach provider or the store failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
    Unavailable:
      description: The data is not obtainable, or the feature is not configured.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
