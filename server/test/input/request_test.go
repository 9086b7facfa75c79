package input_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/url"
	"path"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"weighpoint/server/test/apitest"
)

// A field is a parameter, or a value at any depth of the body.
type field struct {
	// path is a parameter's location and name ("query.lat"), or a position in the body ("body.catches.id").
	path   string
	schema *openapi3.Schema
	// kind is the kind of record that the field refers to, if any.
	kind string
}

// A requestBuilder derives a valid request from the contract, with at most one field replaced.
type requestBuilder struct {
	operation    apitest.Operation
	records      records
	now          time.Time
	replacedPath string
	// replacement is JSON text, which need not be valid.
	replacement string
	// fields lists every field of the request once it is sent.
	fields []field
}

func (b *requestBuilder) sendRequest(client *apitest.Client) apitest.Response {
	requestPath, query := b.operation.Path, url.Values{}
	for _, reference := range b.operation.Parameters {
		parameter := reference.Value
		text := unquoteValue(b.buildValue(parameter.In+"."+parameter.Name, parameter.Schema.Value))
		switch parameter.In {
		case openapi3.ParameterInPath:
			requestPath = strings.Replace(requestPath, "{"+parameter.Name+"}", url.PathEscape(text), 1)
		case openapi3.ParameterInQuery:
			query.Set(parameter.Name, text)
		case openapi3.ParameterInHeader:
			client = client.WithHeader(parameter.Name, url.PathEscape(text))
		}
	}
	var contentType string
	var body []byte
	if declaration := b.operation.RequestBody; declaration != nil {
		if content := declaration.Value.Content["application/json"]; content != nil {
			contentType, body = "application/json", []byte(b.buildValue("body", content.Schema.Value))
		} else {
			contentType, body = apitest.EncodePhotoForm(apitest.EncodeSmallJPEG())
		}
	}
	return client.SendBytes(b.operation.Method, requestPath+"?"+query.Encode(), contentType, body)
}

// buildValue returns JSON text.
func (b *requestBuilder) buildValue(fieldPath string, schema *openapi3.Schema) string {
	schema = mergeAllOf(schema)
	current := field{path: fieldPath, schema: schema, kind: b.findKind(fieldPath)}
	b.fields = append(b.fields, current)
	switch {
	case fieldPath == b.replacedPath:
		return b.replacement
	case schema.Type.Is(openapi3.TypeArray):
		return "[" + b.buildValue(fieldPath+"[]", schema.Items.Value) + "]"
	case schema.Type.Is(openapi3.TypeObject):
		var members []string
		for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
			value := b.buildValue(fieldPath+"."+name, schema.Properties[name].Value)
			members = append(members, fmt.Sprintf("%q:%s", name, value))
		}
		return "{" + strings.Join(members, ",") + "}"
	default:
		return encodeValue(b.chooseScalar(current))
	}
}

func (b *requestBuilder) chooseScalar(current field) any {
	start, end := b.now.Add(-2*time.Hour), b.now.Add(time.Hour)
	valuesByName := map[string]any{
		"start": start, "startAt": start, "date": start.Format(time.DateOnly), "end": end, "endAt": end,
		"lat": 34.5, "lon": -86.1, "west": -87, "south": 34, "east": -86, "north": 35,
		"email": "angler@example.com", "code": "12345678", "timeZone": "America/Chicago",
		"cursor": "e30", // "{}" in base64
	}
	value, isNamed := valuesByName[getName(current.path)]
	switch schema := current.schema; {
	case isNamed:
		return value
	case current.kind != "":
		return b.records.idsByKind[current.kind]
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Format == "uuid":
		return uuid.New()
	case schema.Format == "date-time":
		return b.now
	case schema.Type.Is(openapi3.TypeString):
		return "Sample text"
	case schema.Type.Is(openapi3.TypeBoolean):
		return true
	case schema.Min != nil:
		return max(*schema.Min, 1)
	default:
		return 1
	}
}

// findKind takes the kind of an "id" from the collection that holds it.
func (b *requestBuilder) findKind(fieldPath string) string {
	switch name := getName(fieldPath); {
	case name != "id":
		return kindByProperty[name]
	case fieldPath == "path.id" && path.Base(b.operation.Path) == "entry":
		return "upcomingTournaments"
	case fieldPath == "path.id":
		return strings.Split(b.operation.Path, "/")[1]
	case fieldPath == "body.id", fieldPath == "query.id":
		return path.Base(b.operation.Path)
	default:
		return getName(strings.TrimSuffix(fieldPath, ".id"))
	}
}

func getName(fieldPath string) string {
	return strings.TrimSuffix(fieldPath[strings.LastIndex(fieldPath, ".")+1:], "[]")
}

func mergeAllOf(schema *openapi3.Schema) *openapi3.Schema {
	if len(schema.AllOf) == 0 {
		return schema
	}
	merged := *mergeAllOf(schema.AllOf[0].Value)
	merged.Properties = openapi3.Schemas{}
	for _, part := range schema.AllOf {
		maps.Copy(merged.Properties, mergeAllOf(part.Value).Properties)
	}
	return &merged
}

func encodeValue(value any) string {
	encoded, _ := json.Marshal(value) // Only scalars are passed.
	return string(encoded)
}

// unquoteValue converts JSON text to the text of a parameter, and keeps bytes that are not UTF-8.
func unquoteValue(jsonText string) string {
	return strings.ReplaceAll(strings.Trim(jsonText, `"`), `\u0000`, "\x00")
}
