package live

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestSignalReachesOnlyItsOrganisation(t *testing.T) {
	t.Parallel()
	hub, orgID := NewHub(), uuid.New()
	ownSignals, _ := hub.subscribe(orgID)
	otherSignals, _ := hub.subscribe(uuid.New())
	<-ownSignals
	<-otherSignals

	hub.signalOrganisation(orgID.String())

	assert.Len(t, ownSignals, 1)
	assert.Empty(t, otherSignals)
}
