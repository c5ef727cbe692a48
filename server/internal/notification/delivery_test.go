package notification

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestRetryDelayDoublesUpTo15Minutes(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 2*time.Second, calculateRetryDelay(1))
	assert.Equal(t, 8*time.Second, calculateRetryDelay(3))
	assert.Equal(t, 15*time.Minute, calculateRetryDelay(100))
}
