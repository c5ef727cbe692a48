package httpapi

import (
	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// jsonCodec encodes responses with go-json, which is faster than encoding/json. It decodes with the latter.
type jsonCodec struct {
	runtime.StdJSONCodec
}

func (jsonCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}

func init() {
	// The generated code reads the codec from an unsynchronized global.
	runtime.SetJSONCodec(jsonCodec{})
}
