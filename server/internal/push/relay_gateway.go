package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/google/uuid"
)

const (
	maxRelayResponseBytes = 64 << 10
	// maxIdleRelayConnections lets every concurrent delivery reuse its connection. The default is 2.
	maxIdleRelayConnections = 64
)

// RelayConfig describes a Gorush relay. URL is its base address; an empty URL disables push.
type RelayConfig struct {
	URL         string
	IOSBundleID string
}

// RelayGateway is the PushGateway that posts to a Gorush relay.
type RelayGateway struct {
	tokens *TokenStore
	config RelayConfig
	client *http.Client
}

// NewRelayGateway returns a RelayGateway that keeps device tokens in tokens.
func NewRelayGateway(tokens *TokenStore, config RelayConfig) *RelayGateway {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleRelayConnections
	return &RelayGateway{tokens: tokens, config: config, client: &http.Client{Transport: transport}}
}

// Register implements PushGateway.
func (g *RelayGateway) Register(ctx context.Context, registration Registration) error {
	return g.tokens.SaveToken(ctx, registration)
}

// Send implements PushGateway. The deadline of ctx is the timeout for the relay.
func (g *RelayGateway) Send(ctx context.Context, userID uuid.UUID, message Message) error {
	if g.config.URL == "" {
		return ErrUnreachable
	}
	devices, err := g.tokens.ListDevices(ctx, userID)
	if err != nil {
		return err
	}

	isDelivered := false
	var temporaryErrors []error
	// Gorush masks the tokens in its response by default, so each device has its own request.
	for _, device := range devices {
		switch err := g.sendToDevice(ctx, device, message); {
		case err == nil:
			isDelivered = true
		case !errors.Is(err, ErrUnreachable):
			temporaryErrors = append(temporaryErrors, err)
		}
	}
	if isDelivered {
		return nil
	}
	if len(temporaryErrors) == 0 {
		return ErrUnreachable
	}
	return errors.Join(temporaryErrors...)
}

// sendToDevice deletes an unregistered device token and returns ErrUnreachable for it.
func (g *RelayGateway) sendToDevice(ctx context.Context, device Device, message Message) error {
	response, err := g.postRequest(ctx, newRelayRequest(device, message, g.config.IOSBundleID))
	if err != nil {
		return err
	}
	failure, hasFailed := response.findFailure()
	if !hasFailed {
		return nil
	}
	if !failure.isTokenUnregistered() {
		return fmt.Errorf("push relay failed to deliver to %s: %s", device.Platform, failure.Error)
	}
	if err := g.tokens.deleteUnregisteredToken(ctx, device.Token); err != nil {
		return err
	}
	return ErrUnreachable
}

func (g *RelayGateway) postRequest(ctx context.Context, payload relayRequest) (relayResponse, error) {
	body, err := json.Marshal(payload)
	if err != nil {
		return relayResponse{}, fmt.Errorf("encode push relay request: %w", err)
	}
	endpoint := strings.TrimSuffix(g.config.URL, "/") + "/api/push"
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(body))
	if err != nil {
		return relayResponse{}, fmt.Errorf("create push relay request: %w", err)
	}
	request.Header.Set("Content-Type", "application/json")

	response, err := g.client.Do(request)
	if err != nil {
		return relayResponse{}, fmt.Errorf("post to push relay: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return relayResponse{}, fmt.Errorf("push relay returned status %d", response.StatusCode)
	}
	var result relayResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxRelayResponseBytes)).Decode(&result); err != nil {
		return relayResponse{}, fmt.Errorf("decode push relay response: %w", err)
	}
	return result, nil
}
