import type { Connection } from "./Connection"
import type { Audience } from "./events"

/** The authenticated sockets of this process, indexed by audience. */
export class ConnectionRegistry {
  private readonly connectionsByUserId = new Map<string, Set<Connection>>()
  private readonly staffConnections = new Set<Connection>()

  add(connection: Connection): void {
    const { id, role } = connection.user
    const connections = this.connectionsByUserId.get(id) ?? new Set()
    this.connectionsByUserId.set(id, connections.add(connection))
    if (role === "staff") this.staffConnections.add(connection)
  }

  delete(connection: Connection): void {
    const connections = this.connectionsByUserId.get(connection.user.id)
    connections?.delete(connection)
    if (connections?.size === 0) {
      this.connectionsByUserId.delete(connection.user.id)
    }
    this.staffConnections.delete(connection)
  }

  listConnections(audience: Audience): Connection[] {
    switch (audience.kind) {
      case "everyone":
        return [...this.connectionsByUserId.values()].flatMap((connections) => [
          ...connections,
        ])
      case "staff":
        return [...this.staffConnections]
      case "user":
        return [...(this.connectionsByUserId.get(audience.userId) ?? [])]
      case "customer_and_staff":
        return [
          ...(this.connectionsByUserId.get(audience.customerId) ?? []),
          ...this.staffConnections,
        ]
    }
  }
}
