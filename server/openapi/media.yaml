paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Upload a photo
      description: |
        Takes JPEG, PNG or WebP of up to 10 MB and 40 megapixels, and stores it as JPEG without metadata.
        Repeating an `id` replaces the caller's own photo, so a queued upload can be sent again.
      tags: [media]
      x-access: signedIn
      x-owner: true
      x-max-body-bytes: 10551296 # 10 MB and 64 KB for the multipart framing
      parameters:
        - name: id
          in: query
          required: true
          description: Created by the app.
          schema: { type: string, format: uuid }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/MediaUpload' }
      responses:
        '200':
          description: The stored photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Problem' }
  /media/{id}:
    get:
      operationId: getMedia
      summary: Download a photo
      description: An avatar or the photo of a shared catch is public. Any other photo answers 404 to all but its owner.
      tags: [media]
      x-access: guest
      x-owner: true
      parameters:
        - $ref: '#/components/parameters/RecordId'
        - name: size
          in: query
          description: '`full` when omitted.'
          schema: { $ref: '#/components/schemas/MediaSize' }
      responses:
        '200':
          description: The photo.
          headers:
            Cache-Control:
              required: true
              schema: { type: string }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    MediaSize:
      type: string
      description: The longer side is at most 2,048 pixels for `full` and 400 for `thumbnail`.
      enum: [full, thumbnail]
    MediaUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
    Media:
      type: object
      required: [id, url]
      properties:
        id: { type: string, format: uuid }
        url:
          {
            type: string,
            description: Relative to the API's base URL.,
            example: /media/0b0f6c2e-6a53-4a0c-9d52-3f1f3c1a7e11,
          }
