openapi: 3.0.3
info:
  title: Allergy Diary Forecast API
  version: 1.0.0
  description: Conditions, places and briefs. The backend stores nothing personal and makes no outbound request.
paths:
  /conditions:
    get:
      operationId: getConditions
      summary: Daily conditions at a point, rounded to 0.1°
      parameters:
        - { name: lat, in: query, required: true, schema: { type: number, minimum: -90, maximum: 90 } }
        - { name: lon, in: query, required: true, schema: { type: number, minimum: -180, maximum: 180 } }
        - { name: days, in: query, schema: { type: integer, minimum: 1, maximum: 400, default: 5 } }
        - name: start
          in: query
          description: The first day; today at that place by default.
          schema: { type: string, format: date }
      responses:
        "200":
          description: One record for each day, in order.
          content:
            application/json:
              schema: { type: array, items: { $ref: "#/components/schemas/Conditions" } }
        default: { $ref: "#/components/responses/Problem" }
  /cells:
    get:
      operationId: getCells
      summary: The grid cells in a box
      parameters:
        - name: bbox
          in: query
          required: true
          description: "`west,south,east,north` in degrees. A box across the date line has west > east."
          schema: { type: string, maxLength: 100 }
        - name: date
          in: query
          description: Today at the box's centre by default.
          schema: { type: string, format: date }
      responses:
        "200":
          description: At most 2,500 cells, coarser for a larger box.
          content:
            application/json:
              schema: { type: array, items: { $ref: "#/components/schemas/Cell" } }
        default: { $ref: "#/components/responses/Problem" }
  /places/search:
    get:
      operationId: searchPlaces
      summary: Towns by name
      parameters:
        - { name: q, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 100 } }
        - { name: language, in: query, schema: { $ref: "#/components/schemas/Language" } }
      responses:
        "200":
          description: The matches, best first.
          content:
            application/json:
              schema: { type: array, items: { $ref: "#/components/schemas/Place" } }
        default: { $ref: "#/components/responses/Problem" }
  /places/{providerId}/season:
    get:
      operationId: getSeason
      summary: A place's pollen and dust mite risk, month by month
      parameters:
        - name: providerId
          in: path
          required: true
          description: A town's id from the search, or a point such as `49.6,6.1`.
          schema: { type: string, maxLength: 64 }
      responses:
        "200":
          description: Twelve months, January first. Each value is the month's mean daily index.
          content:
            application/json:
              schema: { type: array, items: { $ref: "#/components/schemas/SeasonMonth" } }
        default: { $ref: "#/components/responses/Problem" }
  /briefs:
    post:
      operationId: writeBrief
      summary: A morning or weekly brief from anonymised daily figures
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/BriefRequest" }
      responses:
        "200":
          description: The brief. Nothing of the request is stored or logged.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/BriefText" }
        default: { $ref: "#/components/responses/Problem" }
components:
  responses:
    Problem:
      description: What went wrong; a 400 names the field.
      content:
        application/problem+json:
          schema: { $ref: "#/components/schemas/Problem" }
  schemas:
    Problem:
      type: object
      required: [title, status]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        detail: { type: string }
    Language: { type: string, enum: [en, es, pt, fr, de, ru] }
    Sensitivity: { type: string, enum: [tree, grass, weed, mould, dustMite] }
    Source: { type: string, nullable: true, enum: [measured, forecast, estimate, null] }
    Index: { type: number, nullable: true, minimum: 0, maximum: 10 }
    Reading: { type: number, nullable: true }
    Pollen:
      type: object
      additionalProperties: false
      required: [tree, grass, weed, mould]
      properties:
        tree: { $ref: "#/components/schemas/Index" }
        grass: { $ref: "#/components/schemas/Index" }
        weed: { $ref: "#/components/schemas/Index" }
        mould: { $ref: "#/components/schemas/Index" }
    Sources:
      type: object
      additionalProperties: false
      required: [pollen, weather, air]
      properties:
        pollen: { $ref: "#/components/schemas/Source" }
        weather: { $ref: "#/components/schemas/Source" }
        air: { $ref: "#/components/schemas/Source" }
    Conditions:
      type: object
      required:
        [
          date,
          lat,
          lon,
          pollen,
          dominant,
          aqi,
          tempMaxC,
          tempMinC,
          humidityPct,
          precipMm,
          windKph,
          dustMiteRisk,
          source,
          fetchedAt,
        ]
      properties:
        date: { type: string, format: date }
        lat: { type: number }
        lon: { type: number }
        timeZone: { type: string, description: "The IANA zone whose calendar `date` follows." }
        pollen: { $ref: "#/components/schemas/Pollen" }
        dominant: { type: string, nullable: true, description: The pollen type with the highest index. }
        aqi: { type: integer, nullable: true, description: US AQI; never estimated. }
        tempMaxC: { $ref: "#/components/schemas/Reading" }
        tempMinC: { $ref: "#/components/schemas/Reading" }
        humidityPct: { $ref: "#/components/schemas/Reading" }
        precipMm: { $ref: "#/components/schemas/Reading" }
        windKph: { $ref: "#/components/schemas/Reading" }
        dustMiteRisk: { $ref: "#/components/schemas/Index" }
        source: { $ref: "#/components/schemas/Sources" }
        fetchedAt: { type: string, format: date-time }
    Cell:
      type: object
      required: [cellId, lat, lon, size, date, pollen, dominant, aqi, dustMiteRisk, source]
      properties:
        cellId: { type: string }
        lat: { type: number, description: The cell's centre. }
        lon: { type: number }
        size: { type: number, description: The cell's side in degrees. }
        date: { type: string, format: date }
        pollen: { $ref: "#/components/schemas/Pollen" }
        counts:
          type: object
          description: Per m³, only where a file gave them.
          properties:
            tree: { $ref: "#/components/schemas/Reading" }
            grass: { $ref: "#/components/schemas/Reading" }
            weed: { $ref: "#/components/schemas/Reading" }
            mould: { $ref: "#/components/schemas/Reading" }
        dominant: { type: string, nullable: true }
        aqi: { type: integer, nullable: true }
        dustMiteRisk: { $ref: "#/components/schemas/Index" }
        source: { $ref: "#/components/schemas/Sources" }
    Place:
      type: object
      required: [providerId, name, region, country, lat, lon]
      properties:
        providerId: { type: string }
        name: { type: string }
        region: { type: string, nullable: true }
        country: { type: string, description: The country's name in the language asked for. }
        lat: { type: number }
        lon: { type: number }
    SeasonMonth:
      type: object
      required: [month, tree, grass, weed, mould, dustMite, source]
      properties:
        month: { type: integer, minimum: 1, maximum: 12 }
        tree: { $ref: "#/components/schemas/Index" }
        grass: { $ref: "#/components/schemas/Index" }
        weed: { $ref: "#/components/schemas/Index" }
        mould: { $ref: "#/components/schemas/Index" }
        dustMite: { $ref: "#/components/schemas/Index" }
        source: { $ref: "#/components/schemas/Source" }
        dustMiteSource: { $ref: "#/components/schemas/Source" }
    BriefTag:
      type: string
      minLength: 1
      maxLength: 60
      description: A default tag's code, or a placeholder such as `own:1` that the phone fills back in.
    BriefConditions:
      type: object
      nullable: true
      additionalProperties: false
      required: [pollen, source]
      properties:
        pollen: { $ref: "#/components/schemas/Pollen" }
        aqi: { type: number, nullable: true, minimum: 0, maximum: 1000 }
        tempMaxC: { $ref: "#/components/schemas/Reading" }
        tempMinC: { $ref: "#/components/schemas/Reading" }
        humidityPct: { $ref: "#/components/schemas/Reading" }
        precipMm: { $ref: "#/components/schemas/Reading" }
        windKph: { $ref: "#/components/schemas/Reading" }
        dustMiteRisk: { $ref: "#/components/schemas/Index" }
        source: { $ref: "#/components/schemas/Sources" }
    BriefDay:
      type: object
      additionalProperties: false
      required: [offset, severity, tags, conditions]
      properties:
        offset:
          type: integer
          minimum: -60
          maximum: 14
          description: Days from the day the brief is for. A weekly brief is for its Monday of writing, so its week is −7 to −1.
        severity: { type: integer, nullable: true, minimum: 0, maximum: 5 }
        tags: { type: array, maxItems: 50, items: { $ref: "#/components/schemas/BriefTag" } }
        conditions: { $ref: "#/components/schemas/BriefConditions" }
    BriefFinding:
      type: object
      additionalProperties: false
      required: [kind, factor, effect, evidence]
      properties:
        kind: { type: string, enum: [condition, tag] }
        factor: { type: string, minLength: 1, maxLength: 60, description: "A condition such as `grass>6`, or a tag." }
        effect: { type: number, minimum: -5, maximum: 5 }
        evidence: { type: string, enum: [hint, likely, strong] }
        estimated: { type: boolean, description: "It rests on the typical season, and on no reading." }
    BriefRequest:
      type: object
      additionalProperties: false
      required: [kind, language, sensitivities, days]
      properties:
        kind: { type: string, enum: [morning, weekly] }
        language: { $ref: "#/components/schemas/Language" }
        units:
          type: string
          enum: [metric, us]
          description: What the text gives its figures in; metric by default. The request's own are always metric.
        sensitivities:
          type: array
          maxItems: 5
          description: With none, the brief gives every level and no personal risk.
          items: { $ref: "#/components/schemas/Sensitivity" }
        days: { type: array, maxItems: 75, items: { $ref: "#/components/schemas/BriefDay" } }
        outlook: { type: number, nullable: true, minimum: 0, maximum: 5, description: The severity expected today. }
        findings: { type: array, maxItems: 20, items: { $ref: "#/components/schemas/BriefFinding" } }
    BriefText:
      type: object
      required: [text, writer]
      properties:
        text: { type: string, maxLength: 1200 }
        writer: { type: string, enum: [model, phrases] }
