package realtime

import (
	"maps"
	"slices"
	"sync"
)

type subscription struct {
	topics []Topic
	// version orders concurrent refreshes by the time at which their query started.
	version uint64
}

// registry indexes the connected clients by topic. It is safe for concurrent use.
type registry struct {
	mutex         sync.RWMutex
	subscriptions map[*client]subscription
	subscribers   map[Topic]map[*client]struct{}
}

func newRegistry() *registry {
	return &registry{
		subscriptions: map[*client]subscription{},
		subscribers:   map[Topic]map[*client]struct{}{},
	}
}

// addClient subscribes subscriber to its user's topic, so that it misses no refresh.
func (r *registry) addClient(subscriber *client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.replaceSubscription(subscriber, subscription{topics: []Topic{UserTopic(subscriber.identity.UserID)}})
}

// updateSubscription does nothing when subscriber has been removed or has a newer subscription.
func (r *registry) updateSubscription(subscriber *client, next subscription) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if current, isConnected := r.subscriptions[subscriber]; isConnected && current.version < next.version {
		r.replaceSubscription(subscriber, next)
	}
}

func (r *registry) removeClient(subscriber *client) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.replaceSubscription(subscriber, subscription{})
	delete(r.subscriptions, subscriber)
}

// replaceSubscription requires the write lock.
func (r *registry) replaceSubscription(subscriber *client, next subscription) {
	for _, topic := range r.subscriptions[subscriber].topics {
		delete(r.subscribers[topic], subscriber)
		if len(r.subscribers[topic]) == 0 {
			delete(r.subscribers, topic)
		}
	}
	for _, topic := range next.topics {
		if r.subscribers[topic] == nil {
			r.subscribers[topic] = map[*client]struct{}{}
		}
		r.subscribers[topic][subscriber] = struct{}{}
	}
	r.subscriptions[subscriber] = next
}

func (r *registry) listSubscribers(topic Topic) []*client {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Collect(maps.Keys(r.subscribers[topic]))
}

func (r *registry) listClients() []*client {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return slices.Collect(maps.Keys(r.subscriptions))
}

func (r *registry) countClients() int {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return len(r.subscriptions)
}
