import type { CallOutput } from "@/domain/api";
import { getShopDate } from "@/domain/schedule";
import { useNow } from "@/features/shop";
import { ListCard, ListRow, Section } from "@/ui";
import { router } from "expo-router";
import Bike from "lucide-react-native/icons/bike";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import ChefHat from "lucide-react-native/icons/chef-hat";
import Clock from "lucide-react-native/icons/clock";
import CreditCard from "lucide-react-native/icons/credit-card";
import MapPin from "lucide-react-native/icons/map-pin";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import {
  summariseClosedDates,
  summariseDelivery,
  summariseHours,
  summariseKitchen,
  summariseShopDetails,
} from "../settingsSummaries";

const CASH_ONLY_MESSAGE =
  "Cash only. No card processor is connected: ask whoever set up the app to add one.";

export function ManagerSections({ shop }: { shop: CallOutput<"getSettings"> }): ReactNode {
  const { settings, areaBounds, paymentMethods } = shop;
  const today = getShopDate(useNow(), settings.timezone);
  const acceptsCards = paymentMethods.includes("card");

  return (
    <>
      <Section title="Your shop">
        <ListCard>
          <ListRow
            icon={MapPin}
            title="Shop details"
            subtitle={summariseShopDetails(settings)}
            onPress={() => router.navigate("/staff/manage/shop-details")}
          />
          <ListRow
            icon={Clock}
            title="Opening hours"
            subtitle={summariseHours(settings)}
            onPress={() => router.navigate("/staff/manage/hours")}
          />
          <ListRow
            icon={CalendarOff}
            title="Closed dates"
            subtitle={summariseClosedDates(settings, today)}
            onPress={() => router.navigate("/staff/manage/closed-dates")}
          />
          <ListRow
            icon={Users}
            title="Team"
            subtitle="Who can use staff mode"
            onPress={() => router.navigate("/staff/manage/team")}
          />
        </ListCard>
      </Section>
      <Section title="Ordering">
        <ListCard>
          <ListRow
            icon={Bike}
            title="Delivery"
            subtitle={summariseDelivery(settings, areaBounds)}
            onPress={() => router.navigate("/staff/manage/delivery")}
          />
          <ListRow
            icon={ChefHat}
            title="Kitchen"
            subtitle={summariseKitchen(settings)}
            onPress={() => router.navigate("/staff/manage/kitchen")}
          />
          <ListRow
            icon={CreditCard}
            title="Payments"
            subtitle={acceptsCards ? "Card, wallet and cash" : CASH_ONLY_MESSAGE}
            subtitleColor={acceptsCards ? "muted" : "warning"}
          />
        </ListCard>
      </Section>
    </>
  );
}
